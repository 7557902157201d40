import tomllib
from pathlib import Path

from sqlalchemy.orm import Session

from cemre.useful_info.models import FaqItem, InfoLink
from cemre.useful_info.schemas import FaqItemWrite, InfoLinkWrite
from cemre.useful_info.service import save_item

CONTENT_PATH = Path(__file__).with_name("useful_info.toml")


def seed_useful_info(database: Session) -> None:
    content = tomllib.loads(CONTENT_PATH.read_text(encoding="utf-8"))
    for order, item in enumerate(content["faq"]):
        save_item(database, FaqItem(), body=FaqItemWrite(order=order, **item))
    for order, link in enumerate(content["links"]):
        save_item(database, InfoLink(), body=InfoLinkWrite(order=order, **link))
