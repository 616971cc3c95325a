from datetime import timedelta

from tests.support.receipts import build_line, build_receipt, import_receipt

BARCODE = "7890000010078"
PRICES = ("4.00", "5.00", "9.00")


def buy_product(phone, price, *, age=timedelta(0), store=None, **fields):
    return phone.buy_items({"barcode": BARCODE, "pricePaid": price, **fields}, age=age, store=store)


def buy_on_each_phone(phones, **options):
    return [
        buy_product(phone, price, **options) for phone, price in zip(phones, PRICES, strict=True)
    ]


def import_on_each_phone(phones):
    return [
        import_receipt(phone, build_receipt(build_line(barcode=BARCODE, unit_price=price)))
        for phone, price in zip(phones, PRICES, strict=True)
    ]
