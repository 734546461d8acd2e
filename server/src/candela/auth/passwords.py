import secrets
from functools import cache
from threading import BoundedSemaphore

from passlib.context import CryptContext

_context = CryptContext(schemes=["argon2"])
# Each Argon2 call allocates 64 MB, so a burst of sign-ins must queue.
_hashing_semaphore = BoundedSemaphore(4)


def hash_password(password: str) -> str:
    with _hashing_semaphore:
        return _context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`. A `password_hash` of None takes equally long, to hide unknown emails."""
    compared_hash = password_hash or _get_dummy_hash()
    with _hashing_semaphore:
        return _context.verify(password, compared_hash)


@cache
def _get_dummy_hash() -> str:
    return hash_password(secrets.token_urlsafe())
