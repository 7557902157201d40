"""Text that farmers read outside the app's own screens."""

from decimal import Decimal

from cemre.banking.models import Account
from cemre.core.language import Language, LocalizedText
from cemre.loans.models import ApplicationStatus
from cemre.loans.terms import LoanPurpose

PRODUCT_NAMES = {
    LoanPurpose.WORKING_CAPITAL: LocalizedText(tr="İşletme kredisi", en="Working capital loan"),
    LoanPurpose.MACHINERY: LocalizedText(tr="Makine kredisi", en="Machinery loan"),
    LoanPurpose.LIVESTOCK: LocalizedText(tr="Hayvancılık kredisi", en="Livestock loan"),
    LoanPurpose.IRRIGATION: LocalizedText(tr="Sulama kredisi", en="Irrigation loan"),
    LoanPurpose.GREENHOUSE: LocalizedText(tr="Sera kredisi", en="Greenhouse loan"),
    LoanPurpose.LAND: LocalizedText(tr="Arazi kredisi", en="Land loan"),
}

STATUS_ALERT_TITLES = {
    ApplicationStatus.UNDER_REVIEW: LocalizedText(
        tr="Başvurunuz inceleniyor", en="Your application is under review"
    ),
    ApplicationStatus.APPROVED: LocalizedText(tr="Krediniz onaylandı", en="Your loan is approved"),
    # A lock screen is public, so it does not show the rejection.
    ApplicationStatus.REJECTED: LocalizedText(
        tr="Başvurunuz sonuçlandı", en="Your application has a decision"
    ),
}
STATUS_ALERT_BODIES = {
    ApplicationStatus.UNDER_REVIEW: LocalizedText(
        tr="{product}: sonuçlanınca haber vereceğiz.", en="{product}: we will tell you the result."
    ),
    ApplicationStatus.APPROVED: LocalizedText(
        tr="{product}: hemen kullanabilirsiniz.", en="{product}: you can draw it now."
    ),
    ApplicationStatus.REJECTED: LocalizedText(
        tr="{product}: sonucu görmek için dokunun.", en="{product}: tap to see the result."
    ),
}

# The code comes first, because autofill takes the first number of six digits.
DRAWDOWN_SMS = LocalizedText(
    tr="Cemre kredi onay kodunuz: {code}. Tutar: {amount} TL. Hesap: {account}. "
    "Bu kodu kimseyle paylaşmayın.",
    en="Your Cemre loan code: {code}. Amount: {amount} TRY. Account: {account}. "
    "Do not share it with anyone.",
)
TURKISH_SEPARATORS = str.maketrans(",.", ".,")


def build_drawdown_sms(code: str, amount: Decimal, account: Account, language: Language) -> str:
    amount_text = f"{amount:,.2f}"
    if language is Language.TR:
        amount_text = amount_text.translate(TURKISH_SEPARATORS)
    account_text = f"{account.name} *{account.iban[-4:]}" if account.iban else account.name
    return DRAWDOWN_SMS.get_text(language).format(
        code=code, amount=amount_text, account=account_text
    )


def build_status_alert_body(status: ApplicationStatus, purpose: LoanPurpose) -> LocalizedText:
    template, product = STATUS_ALERT_BODIES[status], PRODUCT_NAMES[purpose]
    return LocalizedText(
        tr=template.tr.format(product=product.tr), en=template.en.format(product=product.en)
    )
