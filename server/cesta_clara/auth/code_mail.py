from datetime import timedelta

from flask import current_app

from cesta_clara.api.errors import ApiError, ErrorCode
from cesta_clara.auth.codes import CODE_LIFETIME, withdraw_code
from cesta_clara.auth.schemas import Language
from cesta_clara.mail import MailError, UnconfirmedMailError, send_mail

_SUBJECT_BY_LANGUAGE: dict[Language, str] = {
    "pt-BR": "{code} é o seu código do Cesta Clara",
    "en": "{code} is your Cesta Clara code",
}
_BODY_BY_LANGUAGE: dict[Language, str] = {
    "pt-BR": (
        "Seu código para entrar no Cesta Clara:\n\n{code}\n\n"
        "Ele vale por {minutes} minutos. Se não foi você quem pediu, ignore este e-mail.\n"
    ),
    "en": (
        "Your code to sign in to Cesta Clara:\n\n{code}\n\n"
        "It is valid for {minutes} minutes. If you did not ask for it, ignore this e-mail.\n"
    ),
}


def send_code_mail(email: str, code: str, language: Language) -> None:
    subject = _SUBJECT_BY_LANGUAGE[language].format(code=code)
    minutes = CODE_LIFETIME // timedelta(minutes=1)
    body = _BODY_BY_LANGUAGE[language].format(code=code, minutes=minutes)
    try:
        send_mail(email, subject, body)
    except MailError as error:
        current_app.logger.error("Sign-in code not sent: %s", error)
        if not isinstance(error, UnconfirmedMailError):
            withdraw_code(email, code)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, str(error)) from error
