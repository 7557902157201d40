from sqlalchemy.orm import Mapped

from cemre.core.models import Base, PrimaryKey


class OrderedContent(Base):
    """An item of a list that the operator orders. A column ending in `_en` is a translation."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    order: Mapped[int]


class FaqItem(OrderedContent):
    __tablename__ = "faq_items"

    question: Mapped[str]
    answer: Mapped[str]
    question_en: Mapped[str | None]
    answer_en: Mapped[str | None]


class InfoLink(OrderedContent):
    __tablename__ = "info_links"

    name: Mapped[str]
    name_en: Mapped[str | None]
    url: Mapped[str]
