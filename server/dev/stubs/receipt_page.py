"""Renders a sample receipt in the tax portal's layout and encoding."""

import re
from datetime import datetime, time, timedelta
from decimal import Decimal

from jinja2 import Environment, PackageLoader

from cesta_clara.common.money import round_to_cents
from cesta_clara.receipts.printed_values import PORTAL_TIME_ZONE, parse_number
from dev.stubs.receipts import ISSUERS, SampleReceipt

PAGE_ENCODING = "ISO-8859-1"
# A placeholder that the tests look for in the database and the logs.
CONSUMER_CPF = "123.456.789-09"


def format_amount(amount: Decimal) -> str:
    return f"{amount:,.2f}".translate(str.maketrans(",.", ".,"))


_templates = Environment(loader=PackageLoader("dev.stubs"), autoescape=True)
_templates.filters["amount"] = format_amount


def get_recent_time() -> datetime:
    """A few minutes ago, but still today."""
    now = datetime.now(PORTAL_TIME_ZONE)
    return max(now - timedelta(minutes=5), datetime.combine(now, time(), PORTAL_TIME_ZONE))


def render_receipt_page(sample: SampleReceipt, access_key: str) -> bytes:
    issuer = ISSUERS[sample.store]
    lines = sample.list_lines()
    line_totals = [
        round_to_cents(parse_number(line.quantity) * parse_number(line.unit_price))
        for line in lines
    ]
    issued_at = get_recent_time() - timedelta(days=sample.age_days)
    page = _templates.get_template("receipt.html").render(
        notice=sample.notice,
        issuer=issuer,
        cnpj=re.sub(r"(..)(...)(...)(....)", r"\1.\2.\3/\4-", issuer.cnpj),
        rows=list(zip(lines, line_totals, strict=True)),
        subtotal=sum(line_totals),
        discount=parse_number(sample.discount or "0"),
        issued_at=issued_at.strftime("%d/%m/%Y %H:%M:%S"),
        access_key=" ".join(re.findall("....", access_key)),
        consumer_cpf=CONSUMER_CPF,
    )
    return page.encode(PAGE_ENCODING, errors="xmlcharrefreplace")
