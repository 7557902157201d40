"""Password hashes and keyed digests."""

import hmac
from hashlib import sha256

from passlib.context import CryptContext
from pydantic import SecretStr

from cemre.settings import Settings

# bcrypt alone ignores bytes after the 72nd, which 37 Turkish letters exceed.
password_context = CryptContext(schemes=["bcrypt_sha256"])


def hash_password(password: str) -> str:
    return password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None fails in the same time as a wrong password."""
    return password_context.verify(password, password_hash)


def compute_digest(key: SecretStr, message: str) -> str:
    return hmac.new(key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


def compute_token_digest(token: str) -> str:
    """Hash a random `token`, which is too long to guess and so needs no key."""
    return sha256(token.encode()).hexdigest()


def list_national_id_hashes(settings: Settings, national_id: str) -> list[str]:
    """Return the digest of `national_id` under each key version, newest first."""
    keys = settings.national_id_keys
    return [
        f"v{version}:{compute_digest(keys[version], national_id)}"
        for version in sorted(keys, reverse=True)
    ]


def hash_national_id(settings: Settings, national_id: str) -> str:
    return list_national_id_hashes(settings, national_id)[0]
