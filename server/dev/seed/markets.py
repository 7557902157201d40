from sqlalchemy.orm import Session


def seed_prices(database: Session) -> None: ...
