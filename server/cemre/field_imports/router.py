from fastapi import APIRouter

router = APIRouter(tags=["field_imports"])
