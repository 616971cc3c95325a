"""The SMTP client."""

import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

from cesta_clara.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 8


class MailError(Exception):
    """The SMTP server was unreachable or refused the message."""


class UnconfirmedMailError(MailError):
    """The connection failed during the transfer, so the message may still arrive."""


def send_mail(recipient: str, subject: str, body: str) -> None:
    settings = get_settings()
    _, sender_address = parseaddr(settings.smtp_sender)
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(body, cte="quoted-printable")
    try:
        _deliver_message(message, settings)
    except OSError as error:
        # The original exception's text can contain the recipient's address.
        raise MailError(f"SMTP delivery failed with {type(error).__name__}") from None


def _deliver_message(message: EmailMessage, settings: Settings) -> None:
    with _open_connection(settings) as connection:
        if settings.smtp_security == "starttls":
            connection.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
        try:
            connection.send_message(message)
        except smtplib.SMTPServerDisconnected:
            raise UnconfirmedMailError("SMTP connection ended before the server's reply") from None


def _open_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
