from cesta_clara.database import commit_transaction
from cesta_clara.receipts.imports import store_result
from cesta_clara.reference_prices.tasks import refresh_all_prices
from tests.support.accounts import BARCODE, dump_tables, fill_account
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_add, build_list_item
from tests.support.phone import sign_in_phone
from tests.support.receipts import build_receipt


def count_rows(engine):
    return sum(len(rows) for rows in dump_tables(engine).values())


def test_no_row_of_the_user_remains_and_every_other_row_does(app, engine, other_user_phone):
    fill_account(other_user_phone)
    expected_tables = dump_tables(engine)
    phone = sign_in_phone(app, "leaving@example.com")
    fill_account(phone)
    assert all(rows > expected_tables[name] for name, rows in dump_tables(engine).items())

    assert phone.delete("/account").status_code == 204

    assert dump_tables(engine) == expected_tables


def test_reference_price_remains(app, client):
    phones = [sign_in_phone(app, f"shopper{index}@example.com") for index in range(3)]
    for phone in phones:
        phone.buy_items({"barcode": BARCODE, "pricePaid": "5.00"})
    with app.app_context():
        refresh_all_prices.run()

    phones[0].delete("/account")
    with app.app_context():
        refresh_all_prices.run()

    prices = client.get(f"/api/v1/reference-prices?barcode={BARCODE}").json["prices"]
    assert [price["medianPrice"] for price in prices] == ["5.00"]


def test_old_token_recreates_nothing(engine, phone, second_phone):
    phone.delete("/account")

    response = second_phone.post_batch(second_phone.enqueue(build_add(build_list_item())))

    assert response.json["code"] == "account_deleted"
    assert count_rows(engine) == 0


def test_task_in_flight_recreates_nothing(app, engine, phone):
    import_id = fill_account(phone).import_id
    phone.delete("/account")

    with app.app_context():
        store_result(phone.user_id, import_id, build_receipt())
        commit_transaction()

    assert count_rows(engine) == 0


def test_concurrent_writes_leave_nothing(engine, phone, second_phone):
    batches = [second_phone.enqueue(build_add(build_list_item())) for _ in range(4)]
    writes = [lambda batch=batch: second_phone.post_batch(batch) for batch in batches]

    responses = run_concurrently(lambda: phone.delete("/account"), *writes)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert count_rows(engine) == 0


def test_failure_midway_deletes_nothing(engine, phone, monkeypatch):
    def raise_error(*_):
        raise RuntimeError("simulated failure after the codes and sessions were deleted")

    fill_account(phone)
    expected_tables = dump_tables(engine)
    monkeypatch.setattr("cesta_clara.account.deletion.execute", raise_error)

    assert phone.delete("/account").status_code == 500
    assert dump_tables(engine) == expected_tables


def test_signing_in_again_starts_an_empty_account_that_the_old_token_cannot_open(app, phone):
    fill_account(phone)
    phone.delete("/account")

    new_phone = sign_in_phone(app, phone.email)

    assert new_phone.read_list_items() == []
    assert phone.read_snapshot()["code"] == "account_deleted"


def test_subscription_can_be_restored_on_a_new_account(app, phone):
    body = {"purchaseToken": fill_account(phone).purchase_token}
    phone.delete("/account")

    response = sign_in_phone(app, phone.email).request("PUT", "/subscription", json=body)

    assert response.status_code == 200
