"""The route table."""

from cemre.advisory.router import router as advisory_router
from cemre.alerts.router import router as alerts_router
from cemre.auth.router import router as auth_router
from cemre.banking.router import router as banking_router
from cemre.budget.router import router as budget_router
from cemre.card_loan.router import router as card_loan_router
from cemre.contact.operator_router import router as contact_operator_router
from cemre.contact.router import router as contact_router
from cemre.core.health import router as health_router
from cemre.field_imports.router import router as field_imports_router
from cemre.fields.router import router as fields_router
from cemre.home.router import router as home_router
from cemre.imagery.router import router as imagery_router
from cemre.insurance.operator_router import router as insurance_operator_router
from cemre.insurance.router import router as insurance_router
from cemre.live.router import router as live_router
from cemre.loans.operator_router import router as loans_operator_router
from cemre.loans.router import router as loans_router
from cemre.markets.operator_router import router as markets_operator_router
from cemre.markets.router import router as markets_router
from cemre.merchants.operator_router import router as merchants_operator_router
from cemre.merchants.router import router as merchants_router
from cemre.news.operator_router import router as news_operator_router
from cemre.news.router import router as news_router
from cemre.notes.router import router as notes_router
from cemre.operator.router import router as operator_router
from cemre.radar.router import router as radar_router
from cemre.sync.router import router as sync_router
from cemre.useful_info.operator_router import router as useful_info_operator_router
from cemre.useful_info.router import router as useful_info_router
from cemre.users.router import router as users_router

ROUTERS = [
    health_router,
    advisory_router,
    alerts_router,
    auth_router,
    banking_router,
    budget_router,
    card_loan_router,
    contact_router,
    field_imports_router,
    fields_router,
    home_router,
    imagery_router,
    insurance_router,
    live_router,
    loans_router,
    markets_router,
    merchants_router,
    news_router,
    notes_router,
    operator_router,
    radar_router,
    sync_router,
    useful_info_router,
    users_router,
    contact_operator_router,
    markets_operator_router,
    merchants_operator_router,
    news_operator_router,
    useful_info_operator_router,
    insurance_operator_router,
    loans_operator_router,
]
