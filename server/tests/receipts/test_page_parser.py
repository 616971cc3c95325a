from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.receipts.page_parser import parse_receipt_page
from dev.stubs.receipt_page import CONSUMER_CPF, PAGE_ENCODING, render_receipt_page
from dev.stubs.receipts import SAMPLE_RECEIPTS, Line, create_sample_key


def render_page(name="valid", **changes):
    sample = SAMPLE_RECEIPTS[name].model_copy(update=changes)
    return render_receipt_page(sample, create_sample_key(name))


def replace_in_page(old_text, new_text):
    page = render_page().decode(PAGE_ENCODING)
    assert old_text in page
    return page.replace(old_text, new_text, 1).encode(PAGE_ENCODING)


def get_error_code(page):
    with pytest.raises(ApiError) as error:
        parse_receipt_page(page)
    return error.value.code


def test_page_gives_the_store_and_the_key():
    receipt = parse_receipt_page(render_page())

    assert (receipt.store_name, receipt.cnpj, receipt.city, receipt.access_key) == (
        "IPÊ COMÉRCIO DE ALIMENTOS LTDA",
        "00111222000100",
        "CUIABA",
        create_sample_key("valid"),
    )


def test_row_gives_its_printed_values():
    assert parse_receipt_page(render_page()).items[3].model_dump(mode="json") == {
        "description": "QJO.MUSS.AURORA FAT",
        "store_code": "208871",
        "barcode": None,
        "quantity": "0.354",
        "unit": "kg",
        "unit_price": "46.9",
        "line_total": "16.60",
    }


@pytest.mark.parametrize(
    ("old_text", "new_text", "field", "expected"),
    [
        ("208871", "", "store_code", "QJO.MUSS.AURORA FAT"),
        ("</strong>0,354", "</strong>0,35395", "quantity", Decimal("0.354")),
        ("</strong>0,354", "</strong>,354", "quantity", Decimal("0.354")),
        ("</strong>0,354", "</strong>0.354", "quantity", Decimal("0.354")),
        ("</strong>0,354", "</strong>0", "quantity", Decimal("0.3539")),
        ("&nbsp;46,9", "", "unit_price", Decimal("46.89")),
        ("&nbsp;46,9", "NaN", "unit_price", Decimal("46.89")),
    ],
)
def test_odd_cell_is_rounded_or_derived(old_text, new_text, field, expected):
    item = parse_receipt_page(replace_in_page(old_text, new_text)).items[3]

    assert getattr(item, field) == expected


@pytest.mark.parametrize(
    ("printed", "expected"),
    [
        (("250", "GR", "0,04"), (Decimal("0.25"), "kg", 40)),
        (("500", "ML", "0,02"), (Decimal("0.5"), "l", 20)),
        (("12", "GR", "7,5"), (12, "un", Decimal("7.5"))),
    ],
)
def test_grams_and_millilitres_are_told_from_packages(printed, expected):
    [item] = parse_receipt_page(render_page(lines=(Line("PRODUTO", "1", *printed),))).items

    assert (item.quantity, item.unit, item.unit_price) == expected


@pytest.mark.parametrize(
    "markup",
    [
        "<label>Descontos R$:</label><span>NaN</span>",
        '<label class="tx">Desconto fidelidade</label><span>5,00</span>',
    ],
)
def test_blank_discount_or_payment_method_is_no_discount(markup):
    page = replace_in_page('<div id="linhaForma">', f'{markup}<div id="linhaForma">')

    assert parse_receipt_page(page).discount == 0


def test_printed_line_total_is_kept():
    receipt = parse_receipt_page(replace_in_page(">16,60<", ">16,61<"))

    assert receipt.items[3].line_total == Decimal("16.61")


def test_total_is_the_amount_after_the_discount():
    receipt = parse_receipt_page(render_page("discounted"))

    assert (receipt.total, receipt.discount) == (Decimal("73.36"), Decimal("3.30"))


def test_long_store_name_is_shortened():
    assert parse_receipt_page(replace_in_page("IPÊ", "A" * 70)).store_name == "A" * 60


def test_consumer_cpf_is_not_kept():
    assert CONSUMER_CPF not in parse_receipt_page(render_page()).model_dump_json()


def test_990_rows_are_read():
    assert len(parse_receipt_page(render_page("large")).items) == 990


def test_991_rows_are_refused():
    page = render_page("large", generated_line_count=991)

    assert get_error_code(page) == ErrorCode.TOO_MANY_RECEIPT_ITEMS


@pytest.mark.parametrize(
    "notice", ["NFC-e CANCELADA", "Nota denegada", "Documento CANCELADO", "USO DENEGADO"]
)
def test_cancelled_receipt_is_refused_although_it_shows_items(notice):
    assert get_error_code(render_page(notice=notice)) == ErrorCode.RECEIPT_CANCELLED


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        ("<body>", '<body><div style="display: none"><b>CANCELADA</b></div>'),
        ("<body>", '<body><input type="hidden" value="CANCELADA"><!-- CANCELADA -->'),
        ("TOMATE SALADA KG", "TAXA CANCELADA"),
        ("Volte sempre", "Venda anterior CANCELADA"),
    ],
)
def test_markup_and_the_text_of_the_store_cancel_nothing(old_text, new_text):
    assert len(parse_receipt_page(replace_in_page(old_text, new_text)).items) == 8


@pytest.mark.parametrize(
    ("notice", "expected"),
    [
        ("QR Code Inválido", ErrorCode.INVALID_RECEIPT),
        ("Problema(s) na Chave de Acesso", ErrorCode.INVALID_RECEIPT),
        ("Inconsistência de Informações", ErrorCode.INVALID_RECEIPT),
        ("A NFC-e não existe", ErrorCode.RECEIPT_NOT_TRANSMITTED),
        ("A nota ainda não consta na base", ErrorCode.RECEIPT_NOT_TRANSMITTED),
        ("Sistema em manutenção", ErrorCode.PORTAL_UNAVAILABLE),
    ],
)
def test_page_without_a_receipt_names_its_cause(notice, expected):
    assert get_error_code(render_page(lines=(), notice=notice)) == expected


@pytest.mark.parametrize(
    ("old_text", "new_text"),
    [
        pytest.param('"totalNumb">8<', '"totalNumb">9<', id="another item count"),
        pytest.param("Valor a pagar", "Outro valor", id="no total"),
        pytest.param(">16,60<", ">NaN<", id="no line total"),
        pytest.param("</strong>0,354", "</strong>muito", id="unreadable quantity"),
        pytest.param('class="chave"', "", id="no key"),
    ],
)
def test_damaged_receipt_is_not_imported_in_part(old_text, new_text):
    assert get_error_code(replace_in_page(old_text, new_text)) == ErrorCode.PORTAL_UNAVAILABLE


@given(st.floats(0, 1), st.integers(0, 200), st.binary(max_size=40) | st.text().map(str.encode))
def test_any_damage_is_read_or_refused(position_ratio, removed_length, inserted_bytes):
    page = render_page()
    index = int(position_ratio * len(page))
    try:
        receipt = parse_receipt_page(page[:index] + inserted_bytes + page[index + removed_length :])
    except ApiError:
        return
    assert len(receipt.items) == 8


@given(st.binary())
def test_arbitrary_bytes_hold_no_receipt(content):
    assert get_error_code(content) == ErrorCode.PORTAL_UNAVAILABLE
