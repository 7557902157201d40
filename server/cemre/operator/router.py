from fastapi import APIRouter

from cemre.audit.router import router as audit_router
from cemre.operator.customers.router import router as customers_router
from cemre.operator.snapshots.router import router as snapshots_router

router = APIRouter(prefix="/operator", tags=["operator"])
router.include_router(customers_router)
router.include_router(snapshots_router)
router.include_router(audit_router)
