from cemre.core.schemas import ResponseModel


class ContactInfoRead(ResponseModel):
    phone: str
