import email
import email.policy
import re
from collections.abc import Iterator
from dataclasses import dataclass
from email.message import EmailMessage
from itertools import islice
from pathlib import Path

from django.conf import settings

# The file backend ends each message with this line.
MESSAGE_TERMINATOR = b"\n" + b"-" * 79 + b"\n"
MAX_MESSAGE_COUNT = 50


@dataclass(frozen=True)
class InboxMessage:
    recipient: str
    subject: str
    date: str
    text: str
    html: str

    @property
    def links(self) -> list[str]:
        return re.findall(r"https?://\S+", self.text)


def read_messages(recipient: str) -> list[InboxMessage]:
    """Return the newest messages first. An empty `recipient` selects every address."""
    messages = (
        message
        for message in iterate_messages()
        if not recipient or message.recipient.lower() == recipient.lower()
    )
    return list(islice(messages, MAX_MESSAGE_COUNT))


def iterate_messages() -> Iterator[InboxMessage]:
    paths = Path(settings.EMAIL_FILE_PATH).glob("*.log")
    for path in sorted(paths, key=lambda path: path.stat().st_mtime_ns, reverse=True):
        # The last item is empty, or a message that is still being written.
        sources = path.read_bytes().split(MESSAGE_TERMINATOR)[:-1]
        yield from map(parse_message, reversed(sources))


def parse_message(source: bytes) -> InboxMessage:
    message = email.message_from_bytes(source, policy=email.policy.default)
    return InboxMessage(
        recipient=str(message["To"]),
        subject=str(message["Subject"]).strip(),
        date=str(message["Date"]),
        text=read_body(message, "plain"),
        html=read_body(message, "html"),
    )


def read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return str(part.get_content()) if part else ""
