from sqlalchemy.orm import Session


def seed_useful_info(database: Session) -> None: ...
