from sqlalchemy.orm import Session


def seed_merchants(database: Session) -> None: ...
