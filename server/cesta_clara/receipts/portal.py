"""The tax portal's client. It requests the configured address only, never the scanned one."""

import logging
import time
from http import HTTPStatus
from urllib.parse import urljoin, urlsplit

import requests

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.receipts.page_parser import parse_receipt_page
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.qr_code import QrCode

MAX_PAGE_BYTES = 5 * 1024 * 1024
MAX_REDIRECT_COUNT = 3
CHUNK_BYTES = 4096
USER_AGENT = "Mozilla/5.0 (compatible; CestaClara)"

# urllib3 logs request URLs, at WARNING too, and the query can contain a CPF.
logging.getLogger("urllib3").setLevel(logging.CRITICAL)


def fetch_receipt(portal_url: str, qr_code: QrCode, timeout_seconds: float = 15) -> ParsedReceipt:
    """Fetch and read the receipt of `qr_code`, or raise an ApiError.

    The deadline is checked between reads, so the caller's task needs a time limit as well.
    """
    try:
        content = _download_page(
            f"{portal_url}?{qr_code.query}", time.monotonic() + timeout_seconds
        )
    except (requests.RequestException, ValueError) as error:
        # Only the type, because the text of these errors includes the URL.
        raise _build_error(f"the request raised {type(error).__name__}") from None

    receipt = parse_receipt_page(content)
    if receipt.access_key != qr_code.access_key.value:
        raise _build_error("the page's access key differs from the scanned one")
    return receipt


def _download_page(url: str, deadline: float) -> bytes:
    # One session, because a redirect can set a cookie that the next request needs.
    with requests.Session() as session:
        session.headers["User-Agent"] = USER_AGENT
        for _ in range(MAX_REDIRECT_COUNT + 1):
            timeout = _check_deadline(deadline)
            with session.get(url, allow_redirects=False, stream=True, timeout=timeout) as response:
                if not response.is_redirect:
                    return _read_body(response, deadline)
                url = _resolve_redirect(url, response.headers["Location"])
    raise _build_error(f"the portal redirected more than {MAX_REDIRECT_COUNT} times")


def _resolve_redirect(url: str, location: str) -> str:
    current, target = urlsplit(url), urlsplit(urljoin(url, location))
    if target.netloc.lower() != current.netloc.lower():
        raise _build_error("the portal redirected to another host")
    # A portal behind a TLS proxy redirects to http, which would expose the query.
    scheme = "https" if "https" in {current.scheme, target.scheme} else current.scheme
    return target._replace(scheme=scheme).geturl()


def _read_body(response: requests.Response, deadline: float) -> bytes:
    if response.status_code != HTTPStatus.OK:
        raise _build_error(f"the portal returned status {response.status_code}")
    content = bytearray()
    for chunk in response.iter_content(CHUNK_BYTES):
        content += chunk
        if len(content) > MAX_PAGE_BYTES:
            raise _build_error(f"the page is larger than {MAX_PAGE_BYTES} bytes")
        _check_deadline(deadline)
    return bytes(content)


def _check_deadline(deadline: float) -> float:
    """Return the remaining seconds."""
    remaining_seconds = deadline - time.monotonic()
    if remaining_seconds <= 0:
        raise _build_error("the portal did not finish within timeout_seconds")
    return remaining_seconds


def _build_error(message: str) -> ApiError:
    return ApiError(ErrorCode.PORTAL_UNAVAILABLE, message)
