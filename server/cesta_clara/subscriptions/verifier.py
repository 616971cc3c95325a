"""The boundary to a billing vendor. The server trusts no other source about a subscription."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from flask import current_app


@dataclass(frozen=True)
class VerifiedSubscription:
    # The same for every token of the subscription, across renewals.
    id: str
    # In the past once the subscription has lapsed or was refunded.
    expires_at: datetime


class VerifierUnavailableError(Exception):
    """The vendor gave no answer, so nothing is known about the token."""


class SubscriptionVerifier(Protocol):
    def verify_token(self, purchase_token: str) -> VerifiedSubscription | None:
        """Return None for a token that the vendor never issued."""


class RejectingVerifier:
    """The release verifier. There is no billing vendor, so no token is valid."""

    def verify_token(self, purchase_token: str) -> None:
        return None


def get_verifier() -> SubscriptionVerifier:
    verifier: SubscriptionVerifier = current_app.extensions["subscription_verifier"]
    return verifier
