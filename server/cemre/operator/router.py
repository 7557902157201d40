from fastapi import APIRouter

from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope

router = APIRouter(
    prefix="/operator", tags=["operator"], dependencies=[require_scope(OperatorScope.CUSTOMERS)]
)
