"""Properties that hold for any interleaving of edits and deliveries."""

from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.factories import (
    build_add,
    build_delete,
    build_list_item,
    build_update,
    create_id,
)
from tests.support.phone import sign_in_phone

# Each example signs in a new user, so examples can share the fixtures.
property_settings = settings(
    max_examples=30,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)

phone_indexes = st.integers(0, 1)
# A quantity to set, or None to delete the item.
edits = st.lists(st.tuples(phone_indexes, st.none() | st.integers(1, 99)), min_size=1, max_size=8)
# A phone sends this many operations from the head of its outbox, and the reply is lost.
deliveries = st.lists(st.tuples(phone_indexes, st.integers(1, 8)), max_size=5)


def sign_in_two_phones(app):
    email = f"{create_id()}@example.com"
    phones = [sign_in_phone(app, email), sign_in_phone(app, email)]
    phones[1].clock_offset = timedelta(hours=1)
    return phones


def build_edit(item, quantity):
    return build_update(item, quantity=str(quantity)) if quantity else build_delete(item)


def deliver_outboxes(phones, outboxes, partial_deliveries):
    for index, operation_count in partial_deliveries:
        phones[index].send(outboxes[index][:operation_count])
    for phone, outbox in zip(phones, outboxes, strict=True):
        phone.send(outbox)


def read_quantities(phone):
    return [Decimal(item["quantity"]) for item in phone.read_list_items()]


@property_settings
@given(edits, deliveries)
def test_latest_edit_wins_in_any_delivery_order(app, clock, edits, deliveries):
    phones, outboxes = sign_in_two_phones(app), [[], []]
    item = phones[0].add_item()
    for index, quantity in edits:
        clock.shift(timedelta(seconds=1))
        outboxes[index] += phones[index].enqueue(build_edit(item, quantity))

    deliver_outboxes(phones, outboxes, deliveries)

    _, last_quantity = edits[-1]
    assert read_quantities(phones[0]) == ([last_quantity] if last_quantity else [])


@property_settings
@given(edits, deliveries)
def test_product_added_on_two_phones_is_one_row_with_both_shares(app, clock, edits, deliveries):
    phones, items, shares = sign_in_two_phones(app), [build_list_item(), build_list_item()], [1, 1]
    outboxes = [phone.enqueue(build_add(item)) for phone, item in zip(phones, items, strict=True)]
    for index, quantity in edits:
        clock.shift(timedelta(seconds=1))
        outboxes[index] += phones[index].enqueue(build_edit(items[index], quantity))
        shares[index] = quantity or 0

    deliver_outboxes(phones, outboxes, deliveries)

    assert read_quantities(phones[0]) == ([sum(shares)] if any(shares) else [])


json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.text(st.characters(exclude_categories=[])),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=4,
)


@settings(property_settings, max_examples=150)
@given(st.sampled_from([*build_list_item(), "categoryTags"]), json_values)
def test_no_field_value_blocks_the_outbox(phone, field_name, value):
    batch = phone.enqueue(build_add(build_list_item(**{field_name: value})))

    assert phone.send(batch)["lastAppliedSequence"] == batch[0]["sequence"]
