from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string
from django.utils import translation

from lintel.core.models import PendingMail


def render_mail(mail: PendingMail) -> EmailMultiAlternatives:
    """Return `mail` as a message with a plain-text part and an HTML part."""
    # A subject can quote user input, and a header cannot hold a line break.
    subject = " ".join(render_layout(mail, "mail/subject.txt").split())
    message = EmailMultiAlternatives(
        subject=subject,
        body=render_layout(mail, "mail/body.txt"),
        to=[mail.recipient],
        headers=build_headers(mail),
    )
    message.attach_alternative(render_layout(mail, "mail/body.html"), "text/html")
    return message


def render_layout(mail: PendingMail, layout: str) -> str:
    with translation.override(mail.language):
        return render_to_string(mail.template_name, {**mail.context, "layout": layout})


def build_headers(mail: PendingMail) -> dict[str, str]:
    headers = {"Auto-Submitted": "auto-generated"}
    if unsubscribe_url := mail.context.get("unsubscribe_url"):
        headers["List-Unsubscribe"] = f"<{unsubscribe_url}>"
        headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return headers
