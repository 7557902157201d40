from sqlalchemy.orm import Session


def seed_loan_rates(database: Session) -> None: ...
