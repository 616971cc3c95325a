import smtplib
from email.message import EmailMessage

import pytest

from dev.stubs.app import create_stub_app
from dev.stubs.mailbox import Mailbox, start_smtp_sink
from dev.stubs.products import SAMPLE_PRODUCTS


@pytest.fixture
def sink_mailbox():
    return Mailbox()


@pytest.fixture
def stub_client(sink_mailbox):
    return create_stub_app(sink_mailbox).test_client()


def get_product_path(sample_name):
    return f"/api/v2/product/{SAMPLE_PRODUCTS[sample_name].barcode}.json"


def send_mail(port, recipient, text):
    message = EmailMessage()
    message.set_content(text, cte="base64")
    with smtplib.SMTP("127.0.0.1", port) as smtp:
        smtp.send_message(message, "sender@example.com", recipient)


def test_product_has_only_the_requested_fields(stub_client):
    response = stub_client.get(get_product_path("milk"), query_string={"fields": "brands,absent"})

    assert response.json["product"] == {"brands": "Fazenda Aurora"}


def test_unknown_product_answers_404_with_status_0(stub_client):
    response = stub_client.get(get_product_path("unknown"))

    assert (response.status_code, response.json["status"]) == (404, 0)


def test_rate_limited_product_answers_429_with_retry_after(stub_client):
    response = stub_client.get(get_product_path("rateLimited"))

    assert (response.status_code, response.headers["Retry-After"]) == (429, "5")


@pytest.mark.parametrize("sample", SAMPLE_PRODUCTS.values(), ids=SAMPLE_PRODUCTS.keys())
def test_barcode_image_encodes_the_sample_barcode(stub_client, sample):
    response = stub_client.get(f"/barcodes/{sample.barcode}.svg")

    assert f">{sample.barcode}<" in response.text


def test_sample_page_names_the_products(stub_client):
    assert "Leite integral" in stub_client.get("/").text


def test_mailbox_serves_the_latest_code_of_an_address(stub_client, sink_mailbox):
    port = start_smtp_sink(sink_mailbox, 0)
    send_mail(port, "shopper@example.com", "Código: 111111")
    send_mail(port, "shopper@example.com", "Código: 022222")

    response = stub_client.get("/mailbox/latest-code?email=Shopper@example.com")

    assert response.json == {"code": "022222"}


def test_mailbox_answers_404_before_any_mail(stub_client):
    assert stub_client.get("/mailbox/latest-code?email=shopper@example.com").status_code == 404
