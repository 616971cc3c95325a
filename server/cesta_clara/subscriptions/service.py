"""Keeps `users.pro_expires_at` equal to the latest expiry of the user's subscriptions and grant."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.database import execute
from cesta_clara.subscriptions.models import ProGrant, Subscription
from cesta_clara.subscriptions.verifier import (
    VerifiedSubscription,
    VerifierUnavailableError,
    get_verifier,
)
from cesta_clara.users.changes import Section, lock_user, record_change
from cesta_clara.users.models import User


def link_subscription(user_id: UUID, purchase_token: str) -> datetime | None:
    """Return the user's Pro expiry after applying what the verifier says about the token."""
    subscription = _verify_token(purchase_token)
    lock_user(user_id)
    linked_row = execute(
        insert(Subscription)
        .values(user_id=user_id, id=subscription.id, expires_at=subscription.expires_at)
        .on_conflict_do_update(
            index_elements=[Subscription.id],
            set_={"expires_at": subscription.expires_at},
            where=Subscription.user_id == user_id,
        )
        .returning(Subscription.id)
    ).first()
    if linked_row is None:
        message = "the subscription of purchaseToken belongs to another account"
        raise ApiError(ErrorCode.SUBSCRIPTION_LINKED_ELSEWHERE, message)
    return _refresh_pro_expiry(user_id)


def set_pro_grant(user_id: UUID, expires_at: datetime | None) -> None:
    """Replace the operator's grant, or remove it if `expires_at` is None."""
    lock_user(user_id)
    execute(delete(ProGrant).where(ProGrant.user_id == user_id))
    if expires_at is not None:
        execute(insert(ProGrant).values(user_id=user_id, expires_at=expires_at))
    _refresh_pro_expiry(user_id)


def _verify_token(purchase_token: str) -> VerifiedSubscription:
    try:
        subscription = get_verifier().verify_token(purchase_token)
    except VerifierUnavailableError as error:
        raise ApiError(ErrorCode.VERIFIER_UNAVAILABLE, "the verifier did not answer") from error
    if subscription is None:
        raise ApiError(ErrorCode.INVALID_PURCHASE_TOKEN, "the verifier refused purchaseToken")
    return subscription


def _refresh_pro_expiry(user_id: UUID) -> datetime | None:
    expiries = (
        select(func.max(model.expires_at)).where(model.user_id == user_id).scalar_subquery()
        for model in (Subscription, ProGrant)
    )
    expires_at: datetime | None = execute(select(func.greatest(*expiries))).scalar()
    result = execute(
        update(User)
        .where(User.id == user_id, User.pro_expires_at.is_distinct_from(expires_at))
        .values(pro_expires_at=expires_at)
    )
    # Phones send the token on every foreground, and an unchanged expiry must not make them reload.
    if result.rowcount:
        record_change(user_id, [Section.PURCHASES])
    return expires_at
