"""Delivers to local SMTP servers whose certificate comes from a test authority."""

import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from cesta_clara.mail import MailError, send_mail
from tests.support.mailbox import start_mailbox
from tests.support.ports import find_free_port

PASSWORD = "smtp-password"


@pytest.fixture
def server_context(tmp_path, monkeypatch):
    """A TLS context whose certificate the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    return context


@pytest.fixture
def send_with_settings(app, settings, monkeypatch):
    def send(**overrides):
        monkeypatch.setitem(app.extensions, "settings", settings.model_copy(update=overrides))
        with app.app_context():
            send_mail("shopper@example.com", "Subject", "Body")

    return send


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == PASSWORD.encode(), handled=False)


def test_starttls_delivers_with_credentials(server_context, send_with_settings):
    options = {"require_starttls": True, "auth_required": True, "authenticator": check_password}
    with start_mailbox(tls_context=server_context, **options) as mailbox:
        send_with_settings(
            smtp_port=mailbox.port,
            smtp_security="starttls",
            smtp_username="cesta",
            smtp_password=SecretStr(PASSWORD),
        )

    assert len(mailbox.messages) == 1


def test_implicit_tls_delivers(server_context, send_with_settings):
    with start_mailbox(ssl_context=server_context) as mailbox:
        send_with_settings(smtp_port=mailbox.port, smtp_security="tls")

    assert len(mailbox.messages) == 1


def test_untrusted_certificate_is_refused(server_context, send_with_settings, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with (
        start_mailbox(tls_context=server_context) as mailbox,
        pytest.raises(MailError, match="SSLCertVerificationError"),
    ):
        send_with_settings(smtp_port=mailbox.port, smtp_security="starttls")


def test_server_without_starttls_gets_no_plain_text_mail(mailbox, send_with_settings):
    with pytest.raises(MailError):
        send_with_settings(smtp_security="starttls")

    assert mailbox.messages == []


def test_unreachable_server_is_a_mail_error(send_with_settings):
    with pytest.raises(MailError, match="ConnectionRefusedError"):
        send_with_settings(smtp_port=find_free_port())
