from datetime import timedelta

from pydantic.alias_generators import to_camel

from tests.support.accounts import MARKER, dump_tables, fill_account


def read_records(phone):
    return phone.get("/account/export").json["records"]


def test_export_has_every_row_of_every_table(phone, engine):
    fill_account(phone)
    expected_counts = {to_camel(name): len(rows) for name, rows in dump_tables(engine).items()}

    records = read_records(phone)

    assert {name: len(rows) for name, rows in records.items()} == expected_counts
    assert all(expected_counts.values())


def test_export_includes_a_purchase_outside_the_free_window(phone):
    phone.buy_items({"pricePaid": "5.10"}, age=timedelta(days=120))

    assert [purchase["total"] for purchase in read_records(phone)["purchases"]] == ["5.10"]


def test_export_has_nothing_of_another_user(phone, other_user_phone):
    fill_account(phone)

    records = read_records(other_user_phone)

    assert {name for name, rows in records.items() if rows} == {"users", "sessions"}
    assert MARKER not in str(records)


def test_export_leaves_out_the_hash_of_a_pending_code(phone):
    fill_account(phone)

    assert read_records(phone)["signInCodes"][0].keys() == {"id", "attemptCount", "createdAt"}
