"""Accepts the tokens of the app's fake Billing: `fake:SUBSCRIPTION_ID:EXPIRY_IN_EPOCH_MS`."""

import re
from datetime import UTC, datetime, timedelta

from cesta_clara.subscriptions.verifier import VerifiedSubscription, VerifierUnavailableError

UNREACHABLE_TOKEN = "fake:unreachable"

_TOKEN_PATTERN = re.compile(r"fake:(?P<id>[A-Za-z0-9-]{1,100}):(?P<expiry_ms>[0-9]{1,13})")
_EPOCH = datetime.fromtimestamp(0, UTC)


class FakeVerifier:
    def verify_token(self, purchase_token: str) -> VerifiedSubscription | None:
        if purchase_token == UNREACHABLE_TOKEN:
            raise VerifierUnavailableError
        match = _TOKEN_PATTERN.fullmatch(purchase_token)
        if match is None:
            return None
        expires_at = _EPOCH + timedelta(milliseconds=int(match["expiry_ms"]))
        return VerifiedSubscription(match["id"], expires_at)
