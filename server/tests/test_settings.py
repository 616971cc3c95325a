import pytest
from pydantic import ValidationError

from cesta_clara.settings import Settings, load_settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/cesta_clara",
    "REDIS_URL": "redis://localhost",
    "JWT_SECRET": "s" * 32,
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "login@example.com",
}


@pytest.fixture(autouse=True)
def _set_environment(monkeypatch):
    for name in Settings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def test_mail_is_encrypted_by_default():
    assert load_settings().smtp_security == "starttls"


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [("JWT_SECRET", "short"), ("DATABASE_URL", "sqlite://"), ("SIGN_IN_IP_LIMIT", "many")],
)
def test_invalid_variable_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        load_settings()
