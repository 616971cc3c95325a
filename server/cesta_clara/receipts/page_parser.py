"""Reads a receipt from the tax portal's page, which uses the national layout."""

import re
import warnings
from decimal import Decimal

from bs4 import BeautifulSoup, Tag, XMLParsedAsHTMLWarning

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.money import round_to_cents
from cesta_clara.common.names import MAX_ITEM_NAME_LENGTH, MAX_STORE_NAME_LENGTH, clean_name
from cesta_clara.purchases.schemas import MAX_PURCHASE_ITEMS
from cesta_clara.receipts.access_key import ACCESS_KEY_PATTERN
from cesta_clara.receipts.page_notices import check_not_cancelled, explain_missing_receipt
from cesta_clara.receipts.parsed_receipt import ParsedItem, ParsedReceipt
from cesta_clara.receipts.printed_values import (
    find_barcode,
    find_issue_time,
    parse_number,
    parse_unit,
)

MAX_STORE_CODE_LENGTH = 60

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
    cnpj = _PUNCTUATION.sub("", _remove_label(_select_text(page, "#u20 ~ .text")))
    if not _CNPJ.fullmatch(cnpj):
        raise ValueError("the store has no CNPJ")

    return ParsedReceipt(
        access_key=access_key,
        store_name=_shorten(_select_text(page, "#u20"), MAX_STORE_NAME_LENGTH),
        cnpj=cnpj,
        city=_find_city(page),
        issued_at=find_issue_time(_select_text(page, "#infos")),
        discount=round_to_cents(_find_total(page, "desconto") or Decimal(0)),
        total=round_to_cents(total),
        items=[_read_item(row) for row in rows],
    )


def _read_item(row: Tag) -> ParsedItem:
    span_by_class = {
        class_name: span
        for span in reversed(row.find_all("span"))
        for class_name in span.get_attribute_list("class")
    }

    def read_span(class_name: str) -> str:
        return _get_text(span_by_class.get(class_name), f"span.{class_name}")

    store_code = _remove_label(read_span("RCod")).removesuffix(")")
    store_code = _shorten(store_code, MAX_STORE_CODE_LENGTH)
    quantity = parse_number(_remove_label(read_span("Rqtd")))
    return ParsedItem(
        description=_shorten(read_span("txtTit"), MAX_ITEM_NAME_LENGTH),
        store_code=store_code,
        barcode=find_barcode(store_code),
        quantity=quantity,
        unit=parse_unit(_remove_label(read_span("RUN")), quantity),
        unit_price=parse_number(_remove_label(read_span("RvlUnit"))),
        line_total=round_to_cents(parse_number(read_span("valor"))),
    )


def _find_total(page: BeautifulSoup, label_prefix: str) -> Decimal | None:
    for label in page.select("#totalNota label"):
        if clean_name(label.get_text()).lower().startswith(label_prefix):
            return parse_number(_get_text(label.find_next_sibling("span"), label_prefix))
    return None


def _find_city(page: BeautifulSoup) -> str | None:
    address = page.select_one("#u20 ~ .text ~ .text")
    fields = address.get_text().split(",") if address else []
    city = clean_name(fields[-2]) if len(fields) > 2 else ""
    return _shorten(city, MAX_STORE_NAME_LENGTH) or None


def _select_text(page: BeautifulSoup, selector: str) -> str:
    return _get_text(page.select_one(selector), selector)


def _get_text(element: Tag | None, description: str) -> str:
    if element is None:
        raise ValueError(f"the page has no element for {description}")
    return clean_name(element.get_text(" "))


def _remove_label(text: str) -> str:
    return text.split(":", maxsplit=1)[-1].strip()


def _shorten(text: str, max_length: int) -> str:
    return text[:max_length].rstrip()
