"""Imports through Redis, a real Celery worker and the stub portal."""

import pytest
from sqlalchemy import select

from cesta_clara.common.tables import Base
from dev.isolated_services import serve_in_thread
from dev.stubs.app import create_stub_app
from dev.stubs.mailbox import Mailbox
from dev.stubs.receipts import create_sample_key, create_sample_qr_code
from dev.worker_process import run_worker
from tests.support.polling import wait_until
from tests.support.receipts import post_save, read_import

CPF = "52998224725"


@pytest.fixture(scope="module", autouse=True)
def worker_log_path(settings, tmp_path_factory):
    log_path = tmp_path_factory.mktemp("worker") / "worker.log"
    with serve_in_thread(create_stub_app(Mailbox())) as portal_port:
        names = ("database_url", "redis_url", "redis_key_prefix", "smtp_host", "smtp_sender")
        variables = {name.upper(): getattr(settings, name) for name in names} | {
            "JWT_SECRET": settings.jwt_secret.get_secret_value(),
            "PORTAL_URL": f"http://127.0.0.1:{portal_port}/nfce/consultanfce",
        }
        with log_path.open("wb") as log_file, run_worker(variables, log_file):
            wait_until(lambda: "ready" in log_path.read_text(), 90)
            yield log_path


def run_import(phone, qr_code):
    import_id = phone.post("/receipt-imports", {"qrCode": qr_code}).json["id"]
    wait_until(lambda: read_import(phone, import_id)["status"] != "pending", 40)
    return import_id


def test_valid_receipt_gives_a_preview(phone):
    preview = read_import(phone, run_import(phone, create_sample_qr_code("valid")))["preview"]

    assert (len(preview["items"]), preview["total"]) == (8, "156.42")


@pytest.mark.parametrize(
    ("sample_name", "expected_code"),
    [
        ("cancelled", "receipt_cancelled"),
        ("notTransmitted", "receipt_not_transmitted"),
        ("invalid", "invalid_receipt"),
        ("error", "portal_unavailable"),
    ],
)
def test_failure_has_its_own_code(phone, sample_name, expected_code):
    import_id = run_import(phone, create_sample_qr_code(sample_name))

    assert read_import(phone, import_id)["errorCode"] == expected_code


def test_second_import_of_a_saved_receipt_names_its_purchase(phone):
    qr_code = create_sample_qr_code("valid")
    saved = post_save(phone, run_import(phone, qr_code)).json

    error = phone.post("/receipt-imports", {"qrCode": qr_code}).json

    assert (error["code"], error["purchaseId"]) == ("receipt_already_imported", saved["purchaseId"])


@pytest.mark.parametrize("sample_name", ["valid", "error"])
def test_cpf_reaches_neither_the_database_nor_the_logs(
    phone, engine, caplog, worker_log_path, sample_name
):
    query = f"p={create_sample_key(sample_name)}|3|1|10|156.42|2|{CPF}|c2lnbmF0dXJl"

    import_id = run_import(phone, f"https://www.sefaz.mt.gov.br/nfce/consultanfce?{query}")

    with engine.connect() as connection:
        rows = [connection.execute(select(table)).all() for table in Base.metadata.sorted_tables]
    assert import_id in str(rows)
    assert "import_receipt" in worker_log_path.read_text()
    assert CPF not in f"{rows}{worker_log_path.read_text()}{caplog.text}"
