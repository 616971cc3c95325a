"""The 44-character key that identifies a receipt (NFC-e)."""

import re
from dataclasses import dataclass
from itertools import cycle

from cesta_clara.api.errors import ApiError, ErrorCode

# The first 12 characters of a CNPJ can be capital letters.
ACCESS_KEY_PATTERN = re.compile(r"[0-9]{6}[0-9A-Z]{12}[0-9]{26}")
MATO_GROSSO_STATE_CODE = "51"
CONSUMER_RECEIPT_MODEL = "65"


@dataclass(frozen=True)
class AccessKey:
    value: str

    @property
    def state_code(self) -> str:
        return self.value[0:2]

    @property
    def cnpj(self) -> str:
        return self.value[6:20]

    @property
    def model(self) -> str:
        return self.value[20:22]


def calculate_check_digit(key_body: str) -> str:
    """Return the digit that follows the key's first 43 characters."""
    values = (ord(character) - ord("0") for character in reversed(key_body))
    remainder = sum(value * weight for value, weight in zip(values, cycle(range(2, 10)))) % 11
    return "0" if remainder < 2 else str(11 - remainder)


def parse_access_key(text: str) -> AccessKey:
    """Accept only the key of a Mato Grosso consumer receipt."""
    if not ACCESS_KEY_PATTERN.fullmatch(text):
        raise ApiError(ErrorCode.INVALID_RECEIPT, "access_key must have 44 valid characters")
    key = AccessKey(text)
    if key.state_code != MATO_GROSSO_STATE_CODE:
        raise ApiError(
            ErrorCode.UNSUPPORTED_STATE,
            f"access_key has state code {key.state_code}; expected {MATO_GROSSO_STATE_CODE}",
        )
    if text[-1] != calculate_check_digit(text[:-1]):
        raise ApiError(ErrorCode.INVALID_RECEIPT, "access_key has a wrong check digit")
    if key.model != CONSUMER_RECEIPT_MODEL:
        raise ApiError(
            ErrorCode.INVALID_RECEIPT,
            f"access_key has model {key.model}; expected {CONSUMER_RECEIPT_MODEL}",
        )
    return key
