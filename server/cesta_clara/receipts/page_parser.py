"""Reads a receipt from the tax portal's page, which uses the national layout."""

import re
import warnings
from decimal import Decimal

from bs4 import BeautifulSoup, Tag, XMLParsedAsHTMLWarning

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.money import round_to_cents
from cesta_clara.common.names import MAX_STORE_NAME_LENGTH, clean_name
from cesta_clara.purchases.schemas import MAX_PURCHASE_ITEMS
from cesta_clara.receipts.access_key import ACCESS_KEY_PATTERN
from cesta_clara.receipts.item_rows import read_item
from cesta_clara.receipts.page_notices import check_not_cancelled, explain_missing_receipt
from cesta_clara.receipts.page_text import get_text, remove_label, shorten_text
from cesta_clara.receipts.parsed_receipt import ParsedReceipt
from cesta_clara.receipts.printed_values import (
    find_issue_time,
    parse_optional_number,
)

# Some pages start with an XML declaration, and are HTML all the same.
warnings.filterwarnings("ignore", category=XMLParsedAsHTMLWarning)

_HIDDEN_STYLE = re.compile(r"display\s*:\s*none|visibility\s*:\s*hidden", re.IGNORECASE)
_CNPJ = re.compile(r"[0-9A-Z]{12}[0-9]{2}")
_PUNCTUATION = re.compile(r"[ ./-]")


def parse_receipt_page(content: bytes) -> ParsedReceipt:
    """Return the page's receipt, or raise an ApiError whose code says why there is none."""
    page = BeautifulSoup(content, "lxml")
    for element in page.find_all(_is_invisible):
        element.extract()
    # Detached, so that item descriptions are not read as notices and later searches are short.
    table = page.find(id="tabResult")
    rows = [row for row in table.extract().find_all("tr") if row.td] if table else []

    check_not_cancelled(page)
    if not rows:
        raise explain_missing_receipt(page)
    if len(rows) > MAX_PURCHASE_ITEMS:
        message = f"the page has {len(rows)} items; expected at most {MAX_PURCHASE_ITEMS}"
        raise ApiError(ErrorCode.TOO_MANY_RECEIPT_ITEMS, message)
    try:
        return _read_receipt(page, rows)
    except ValueError as error:
        raise ApiError(ErrorCode.PORTAL_UNAVAILABLE, f"unreadable receipt: {error}") from None


def _is_invisible(element: Tag) -> bool:
    return (
        element.name in {"title", "script", "style", "noscript", "template"}
        or element.has_attr("hidden")
        or _HIDDEN_STYLE.search(str(element.get("style", ""))) is not None
    )


def _read_receipt(page: BeautifulSoup, rows: list[Tag]) -> ParsedReceipt:
    if _find_total(page, "qtd. total de itens") != len(rows):
        raise ValueError(f"the page has {len(rows)} rows, which is not its printed item count")
    total = _find_total(page, "valor a pagar")
    if total is None:
        raise ValueError("the page has no amount to pay")
    access_key = _PUNCTUATION.sub("", _select_text(page, "span.chave"))
    if not ACCESS_KEY_PATTERN.fullmatch(access_key):
        raise ValueError("span.chave is not an access key")
    cnpj = _PUNCTUATION.sub("", remove_label(_select_text(page, "#u20 ~ .text")))
    if not _CNPJ.fullmatch(cnpj):
        raise ValueError("the store has no CNPJ")

    items = [read_item(row) for row in rows]
    discount = _find_total(page, "desconto") or Decimal(0)

    return ParsedReceipt(
        access_key=access_key,
        store_name=shorten_text(_select_text(page, "#u20"), MAX_STORE_NAME_LENGTH),
        cnpj=cnpj,
        city=_find_city(page),
        issued_at=find_issue_time(_select_text(page, "#infos")),
        discount=round_to_cents(discount),
        total=round_to_cents(total),
        items=items,
    )


def _find_total(page: BeautifulSoup, label_prefix: str) -> Decimal | None:
    # `.tx` marks a payment method, whose name can start with any word.
    for label in page.select("#totalNota label:not(.tx)"):
        if clean_name(label.get_text()).lower().startswith(label_prefix):
            return parse_optional_number(get_text(label.find_next_sibling("span"), label_prefix))
    return None


def _find_city(page: BeautifulSoup) -> str | None:
    address = page.select_one("#u20 ~ .text ~ .text")
    fields = address.get_text().split(",") if address else []
    city = clean_name(fields[-2]) if len(fields) > 2 else ""
    return shorten_text(city, MAX_STORE_NAME_LENGTH) or None


def _select_text(page: BeautifulSoup, selector: str) -> str:
    return get_text(page.select_one(selector), selector)
