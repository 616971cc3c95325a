import pytest


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/api/v1/unknown")

    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_names_the_allowed_ones(client):
    response = client.get("/api/v1/sync")

    assert response.status_code == 405
    assert "POST" in response.headers["Allow"]


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"[]", b"\xff\xfe\x00", b'{"sentAt": NaN}', b"9" * 5000, b"[" * 100_000],
    ids=["empty", "truncated", "array", "binary", "nan", "huge number", "deep nesting"],
)
def test_malformed_body_is_an_invalid_request(phone, body):
    assert phone.request("POST", "/sync", data=body).json["code"] == "invalid_request"


def test_body_over_one_megabyte_is_refused(phone):
    response = phone.request("POST", "/sync", data=b" " * (1024 * 1024 + 1))

    assert (response.status_code, response.json["code"]) == (413, "request_too_large")
