from fastapi import APIRouter

router = APIRouter(tags=["useful_info"])
