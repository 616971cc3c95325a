"""Issues and verifies the six-digit sign-in codes."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, insert, select, update

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.models import SignInCode
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction, execute
from cesta_clara.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
MAX_CODES_BY_PERIOD = {timedelta(hours=1): 5, timedelta(days=1): 15}


def issue_code(email: str) -> str:
    """Store and return a new code, which replaces the address's earlier ones."""
    email_digest = _lock_address(email)
    now = get_current_time()
    issue_times = (
        execute(select(SignInCode.created_at).where(SignInCode.email_digest == email_digest))
        .scalars()
        .all()
    )
    for period, max_count in MAX_CODES_BY_PERIOD.items():
        if sum(now - issued_at < period for issued_at in issue_times) >= max_count:
            raise ApiError(
                ErrorCode.TOO_MANY_CODES, f"email has received {max_count} codes within {period}"
            )

    code = f"{secrets.randbelow(1_000_000):06}"
    execute(
        insert(SignInCode).values(
            email_digest=email_digest, code_digest=_calculate_digest(email, code), created_at=now
        )
    )
    return code


def consume_code(email: str, code: str) -> None:
    """Accept the address's latest code once, or raise ApiError."""
    is_for_address = SignInCode.email_digest == _lock_address(email)
    latest = execute(
        select(SignInCode).where(is_for_address).order_by(SignInCode.id.desc()).limit(1)
    ).first()
    if latest is None or get_current_time() - latest.created_at > CODE_LIFETIME:
        raise ApiError(ErrorCode.CODE_EXPIRED, "email has no unused and unexpired code")
    if latest.attempt_count >= MAX_ATTEMPTS:
        raise ApiError(ErrorCode.TOO_MANY_ATTEMPTS, f"code has had {MAX_ATTEMPTS} failed attempts")
    if not hmac.compare_digest(latest.code_digest, _calculate_digest(email, code)):
        _commit_failed_attempt(latest.id)
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the latest code of email")
    execute(delete(SignInCode).where(is_for_address))


def withdraw_code(email: str, code: str) -> None:
    """Undo `issue_code` for a code that was never sent, and commit.

    A code with a failed attempt stays, or an SMTP outage would allow unlimited guesses.
    """
    execute(
        delete(SignInCode).where(
            SignInCode.email_digest == _lock_address(email),
            SignInCode.code_digest == _calculate_digest(email, code),
            SignInCode.attempt_count == 0,
        )
    )
    commit_transaction()


def discard_codes(email: str) -> None:
    execute(delete(SignInCode).where(SignInCode.email_digest == _lock_address(email)))


def calculate_email_digest(email: str) -> str:
    return _calculate_digest(email)


def _commit_failed_attempt(code_id: int) -> None:
    """Commit here, because the request is about to fail and roll back."""
    execute(
        update(SignInCode)
        .where(SignInCode.id == code_id)
        .values(attempt_count=SignInCode.attempt_count + 1)
    )
    commit_transaction()


def _lock_address(email: str) -> str:
    """Serialize concurrent requests for `email`, which may have no row yet. Return its digest."""
    email_digest = calculate_email_digest(email)
    execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email_digest, 0))))
    return email_digest


def _calculate_digest(*values: str) -> str:
    key = get_settings().jwt_secret.get_secret_value().encode()
    return hmac.digest(key, " ".join(("sign-in", *values)).encode(), "sha256").hex()
