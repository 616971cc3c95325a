from datetime import timedelta

from tests.support.receipts import build_line, build_link, build_receipt, import_receipt, put_links


def buy_at_store(phone, store_name, prices_by_name, days_ago=0, **item_fields):
    """Buy at the store with that name, which is created on first use."""
    items = [
        {"name": name, "pricePaid": price, **item_fields} for name, price in prices_by_name.items()
    ]
    store = phone.create_store(name=store_name)
    phone.buy_items(*items, store=store, age=timedelta(days=days_ago))


def import_linked_line(phone, unit_price, link, **receipt_fields):
    receipt = build_receipt(build_line(unit_price=unit_price), **receipt_fields)
    import_receipt(phone, receipt)
    put_links(phone, build_link(**link), cnpj=receipt.cnpj)
