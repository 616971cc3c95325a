"""Reads a receipt's QR code. Its query can contain a CPF, so no message or repr includes it."""

import re
from dataclasses import dataclass, field
from urllib.parse import quote, unquote, unquote_to_bytes

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.receipts.access_key import AccessKey, parse_access_key

PRODUCTION_ENVIRONMENT = "1"
TEST_ENVIRONMENT = "2"

# Printable ASCII up to a fragment or a space. The host is never used, so it is not read.
_QUERY = re.compile(r"\?([!\"$-~]+)")
# Tells a damaged receipt link from any other link that has a `p` parameter.
_KEY_PREFIX = re.compile(r"[0-9]{6}[0-9A-Z]{12}")


@dataclass(frozen=True)
class QrCode:
    access_key: AccessKey
    # The whole query, percent-encoded exactly once.
    query: str = field(repr=False)


def parse_qr_code(text: str) -> QrCode:
    query_match = _QUERY.search(text)
    # Not `parse_qsl`, which would turn the + of a Base64 signature into a space.
    parameters = [
        parameter.partition("=") for parameter in (query_match[1] if query_match else "").split("&")
    ]
    key_text, environment = _read_key_and_environment(
        {name.lower(): unquote(value) for name, _, value in parameters}
    )
    if not _KEY_PREFIX.match(key_text):
        raise ApiError(ErrorCode.NOT_A_RECEIPT_CODE, "qr_code has no access key in p or chNFe")

    access_key = parse_access_key(key_text)
    if environment == TEST_ENVIRONMENT:
        raise ApiError(ErrorCode.TEST_RECEIPT, "qr_code is from the test environment")
    if environment != PRODUCTION_ENVIRONMENT:
        raise ApiError(ErrorCode.INVALID_RECEIPT, "qr_code names no environment; expected 1")
    query = "&".join(
        _encode_once(name) + separator + _encode_once(value)
        for name, separator, value in parameters
    )
    return QrCode(access_key, query)


def _read_key_and_environment(values: dict[str, str]) -> tuple[str, str | None]:
    if "chnfe" in values:
        return values["chnfe"], values.get("tpamb")
    # Versions 2 and 3 start with KEY|VERSION|ENVIRONMENT, online and offline.
    fields = values.get("p", "").split("|")
    return fields[0], fields[2] if len(fields) > 2 else None


def _encode_once(component: str) -> str:
    return quote(unquote_to_bytes(component), safe="")
