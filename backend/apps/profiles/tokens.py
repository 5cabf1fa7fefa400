import hashlib
import secrets

TOKEN_LENGTH = 40


def generate_token() -> str:
    return secrets.token_hex(TOKEN_LENGTH // 2)


def hash_token(token: str) -> str:
    """Return the stored form of `token`, truncated to fit the key column of DRF's Token table."""
    return hashlib.sha256(token.encode()).hexdigest()[:TOKEN_LENGTH]
