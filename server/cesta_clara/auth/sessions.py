"""Server-side sessions. A token only names one, so deleting the row revokes the token."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import and_, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.models import UserSession
from cesta_clara.auth.schemas import Session
from cesta_clara.common.clock import get_current_time
from cesta_clara.database import commit_transaction, execute
from cesta_clara.live.publisher import close_sockets
from cesta_clara.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# Renewing on every request would turn each read into a write.
RENEWAL_INTERVAL = timedelta(hours=1)

_IS_SESSION = and_(UserSession.user_id == bindparam("user"), UserSession.id == bindparam("session"))
_SELECT_SESSION = (
    select(User.id, User.pro_expires_at, UserSession.last_used_at)
    .outerjoin(UserSession, _IS_SESSION)
    .where(User.id == bindparam("user"))
)


@dataclass(frozen=True, slots=True)
class CurrentUser:
    id: UUID
    session_id: UUID
    pro_expires_at: datetime | None


def create_session(email: str) -> Session:
    """Start a session for `email`, creating the user on the first sign-in."""
    now = get_current_time()
    user = execute(
        insert(User)
        .values(email=email, created_at=now)
        .on_conflict_do_update(index_elements=[User.email], set_={"email": email})
        .returning(User)
    ).one()
    session_id = execute(
        insert(UserSession).values(user_id=user.id, last_used_at=now).returning(UserSession.id)
    ).scalar_one()
    token = create_access_token(
        str(user.id), expires_delta=False, additional_claims={"sid": str(session_id)}
    )
    return Session.model_validate({"token": token, "user": user})


@lru_cache(maxsize=4096)
def _verify_token(token: str) -> tuple[UUID, UUID]:
    """Return the user id and the session id. A token has no expiry, so the result never changes."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        raise ApiError(ErrorCode.SESSION_EXPIRED, "token is missing or invalid") from None
    return UUID(claims["sub"]), UUID(claims["sid"])


def authenticate_token(token: str) -> CurrentUser:
    user_id, session_id = _verify_token(token)
    key = {"user": user_id, "session": session_id}
    row = execute(_SELECT_SESSION, key).first()
    if row is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED, "the user of token no longer exists")
    now = get_current_time()
    if row.last_used_at is None or now - row.last_used_at > SESSION_IDLE_TIMEOUT:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "the session of token has ended")
    if now - row.last_used_at > RENEWAL_INTERVAL:
        execute(update(UserSession).where(_IS_SESSION).values(last_used_at=now), key)
        commit_transaction()
    return CurrentUser(id=row.id, session_id=session_id, pro_expires_at=row.pro_expires_at)


def attach_socket(user: CurrentUser, socket_id: str) -> None:
    """Make `socket_id` the session's only socket."""
    key = {"user": user.id, "session": user.session_id}
    session = execute(select(UserSession).where(_IS_SESSION).with_for_update(), key).first()
    if session is None:
        raise ApiError(ErrorCode.SESSION_EXPIRED, "the session has just ended")
    execute(update(UserSession).where(_IS_SESSION).values(socket_id=socket_id), key)
    close_sockets([session.socket_id])


def revoke_session(user: CurrentUser) -> None:
    statement = delete(UserSession).where(_IS_SESSION).returning(UserSession.socket_id)
    close_sockets(execute(statement, {"user": user.id, "session": user.session_id}).scalars())


def revoke_all_sessions(user_id: UUID) -> None:
    statement = delete(UserSession).where(UserSession.user_id == user_id)
    close_sockets(execute(statement.returning(UserSession.socket_id)).scalars())
