from cemre.core.errors import ApiError
from cemre.core.language import LocalizedText


class InvalidSessionError(ApiError):
    status = 401
    code = "invalid_session"
    detail = LocalizedText(
        tr="Oturumunuz sona erdi. Yeniden giriş yapın.",
        en="Your session has ended. Sign in again.",
    )


class PasswordChangeRequiredError(ApiError):
    status = 403
    code = "password_change_required"
    detail = LocalizedText(
        tr="Devam etmek için geçici şifrenizi değiştirin.",
        en="Change your temporary password to continue.",
    )


class PasswordExpiredError(ApiError):
    status = 403
    code = "password_expired"
    detail = LocalizedText(
        tr="Geçici şifrenizin süresi doldu. Yeni şifre için çağrı merkezimizi arayın.",
        en="Your temporary password has expired. Call our contact centre for a new one.",
    )


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    commits_transaction = True
    detail = LocalizedText(
        tr="T.C. kimlik numarası ya da şifre hatalı.",
        en="The national ID number or password is wrong.",
    )


class WrongPasswordError(ApiError):
    code = "wrong_password"
    commits_transaction = True
    detail = LocalizedText(tr="Mevcut şifreniz hatalı.", en="Your current password is wrong.")


class UnchangedPasswordError(ApiError):
    code = "unchanged_password"
    detail = LocalizedText(
        tr="Yeni şifreniz eskisinden farklı olmalı.",
        en="Your new password must differ from the old one.",
    )


class InvalidCodeError(ApiError):
    code = "invalid_code"
    commits_transaction = True
    detail = LocalizedText(
        tr="Kod hatalı. SMS’teki 6 haneli kodu girin.",
        en="The code is wrong. Enter the 6-digit code from the SMS.",
    )


class ChallengeExpiredError(ApiError):
    code = "challenge_expired"
    detail = LocalizedText(
        tr="Bu kod artık geçerli değil. Yeni kod isteyin.",
        en="This code is no longer valid. Ask for a new one.",
    )


class AccountLockedError(ApiError):
    status = 423
    code = "account_locked"
    commits_transaction = True
    detail = LocalizedText(
        tr="5 hatalı deneme yapıldı. Güvenliğiniz için bu işlem 15 dakika kilitlendi.",
        en="There were 5 failed attempts. For your safety, this is locked for 15 minutes.",
    )


class CustomerBlockedError(ApiError):
    status = 403
    code = "customer_blocked"
    detail = LocalizedText(
        tr="Hesabınız kullanıma kapalı. Lütfen çağrı merkezimizi arayın.",
        en="Your account is blocked. Please call our contact centre.",
    )
