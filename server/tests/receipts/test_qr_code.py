from urllib.parse import quote, unquote

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.receipts.access_key import calculate_check_digit, parse_access_key
from cesta_clara.receipts.qr_code import parse_qr_code

KEY = "51270112ABC34501DE35650010000001231123456783"
URL = "http://www.sefaz.mt.gov.br/nfce/consultanfce"
CPF = "12345678909"
SIGNED_FIELDS = f"{KEY}|3|1|10|59.90|1|{CPF}|ab+c/d=="


def replace_in_key(start_index, text):
    body = KEY[:start_index] + text + KEY[start_index + len(text) : -1]
    return body + calculate_check_digit(body)


def get_error_code(text):
    with pytest.raises(ApiError) as error:
        parse_qr_code(text)
    return error.value.code


def test_access_key_accepts_a_cnpj_with_letters():
    assert parse_access_key(KEY).cnpj == "12ABC34501DE35"


@pytest.mark.parametrize(
    "query",
    [
        pytest.param(f"chNFe={KEY}&nVersao=100&tpAmb=1&cHashQRCode=AB", id="version 1"),
        pytest.param(f"p={KEY}|2|1|1|AB", id="version 2 online"),
        pytest.param(f"p={KEY}|2|1|10|59.90|6162|1|AB", id="version 2 offline"),
        pytest.param(f"p={KEY}|3|1", id="version 3 online"),
        pytest.param(f"p={SIGNED_FIELDS}", id="version 3 offline"),
        pytest.param(f"p={KEY}%7C3%7c1", id="encoded pipes"),
        pytest.param(f"p={KEY}|3|1\r\n", id="trailing line break"),
        pytest.param(f"p={KEY}|3|1#top", id="fragment"),
    ],
)
def test_query_format_is_accepted(query):
    assert parse_qr_code(f"{URL}?{query}").access_key.value == KEY


@pytest.mark.parametrize("value", [SIGNED_FIELDS, quote(SIGNED_FIELDS, safe="")])
def test_query_is_encoded_exactly_once(value):
    query = parse_qr_code(f"{URL}?p={value}").query

    assert query == f"p={KEY}%7C3%7C1%7C10%7C59.90%7C1%7C{CPF}%7Cab%2Bc%2Fd%3D%3D"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("", ErrorCode.NOT_A_RECEIPT_CODE),
        (KEY, ErrorCode.NOT_A_RECEIPT_CODE),
        ("https://example.com/?p=42", ErrorCode.NOT_A_RECEIPT_CODE),
        (f"{URL}?p={replace_in_key(0, '35')}|3|1", ErrorCode.UNSUPPORTED_STATE),
        (f"{URL}?p={KEY}|3|2", ErrorCode.TEST_RECEIPT),
        (f"{URL}?chNFe={KEY}&tpAmb=2", ErrorCode.TEST_RECEIPT),
        (f"{URL}?p={KEY}", ErrorCode.INVALID_RECEIPT),
        (f"{URL}?p={KEY[:-1]}|3|1", ErrorCode.INVALID_RECEIPT),
        (f"{URL}?p={KEY[:-1]}4|3|1", ErrorCode.INVALID_RECEIPT),
        (f"{URL}?p={replace_in_key(20, '55')}|3|1", ErrorCode.INVALID_RECEIPT),
    ],
)
def test_refused_code_names_its_cause(text, expected):
    assert get_error_code(text) == expected


def test_repr_omits_the_query():
    assert CPF not in repr(parse_qr_code(f"{URL}?p={SIGNED_FIELDS}"))


@given(
    st.sampled_from(["", f"{URL}?", f"{URL}?p={KEY}", f"?p={KEY}|3|1|", f"?chNFe={KEY}&tpAmb=1&"]),
    st.text(st.characters(codec=None) | st.sampled_from("%|&=?#+")),
)
def test_any_text_is_read_or_refused(prefix, suffix):
    try:
        qr_code = parse_qr_code(prefix + suffix)
    except ApiError:
        return
    assert KEY in unquote(qr_code.query)
