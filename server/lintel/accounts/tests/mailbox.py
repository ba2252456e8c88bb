import re

from django.core import mail

from lintel.core.mail import send_due_mail


def receive_mail():
    send_due_mail()
    return mail.outbox


def receive_password_path():
    """Return the path of the set-password link in the latest message."""
    return re.search(r"/account/password/\S+", receive_mail()[-1].body).group()
