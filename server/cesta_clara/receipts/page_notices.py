"""Recognizes the portal's notices, in the national wording."""

import re

from bs4 import BeautifulSoup

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.common.names import normalize_name

_CANCELLED = re.compile(r"\b(cancelad|denegad)[ao]\b")
_NOT_TRANSMITTED = re.compile(r"\bnao (existe|consta)\b")
_INVALID = re.compile(r"qr.?code invalido|problema\S* na chave de acesso|\binconsisten")
# The store writes these sections, and can use any word in them.
_FREE_TEXT_HEADING = re.compile(r"contribuinte|consumidor", re.IGNORECASE)


def check_not_cancelled(page: BeautifulSoup) -> None:
    free_text_elements = [
        *page.find_all(id="u20"),
        *(
            heading.parent
            for heading in page.select("#infos h4")
            if heading.parent and _FREE_TEXT_HEADING.search(heading.get_text())
        ),
    ]
    ignored_ids = {id(string) for element in free_text_elements for string in element.strings}
    text = " ".join(string for string in page.strings if id(string) not in ignored_ids)
    if _CANCELLED.search(normalize_name(text)):
        raise ApiError(ErrorCode.RECEIPT_CANCELLED, "the page marks the receipt as cancelled")


def explain_missing_receipt(page: BeautifulSoup) -> ApiError:
    text = normalize_name(page.get_text(" "))
    if _NOT_TRANSMITTED.search(text):
        return ApiError(ErrorCode.RECEIPT_NOT_TRANSMITTED, "the portal has no such receipt yet")
    if _INVALID.search(text):
        return ApiError(ErrorCode.INVALID_RECEIPT, "the portal refused the QR code")
    return ApiError(ErrorCode.PORTAL_UNAVAILABLE, "the page has no receipt and no known notice")
