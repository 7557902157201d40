from sqlalchemy.orm import Session

from cemre.runtime import Runtime


def seed_news(database: Session, runtime: Runtime) -> None: ...
