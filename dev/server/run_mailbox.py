"""A local SMTP server on MAIL_PORT that prints each message and saves it as a text file."""

import threading
import time
from email import message_from_bytes, policy
from pathlib import Path

import typer
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from turnout.config import get_settings

STARTUP_TIMEOUT_SECONDS = 30


def format_message(content: bytes) -> str:
    message = message_from_bytes(content, policy=policy.default)
    body = message.get_body(preferencelist=("plain",))
    return f"To: {message['To']}\nSubject: {message['Subject']}\n\n{body.get_content() if body else ''}"


class MailboxHandler:
    def __init__(self, output_directory: Path) -> None:
        self.output_directory = output_directory

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        text = format_message(envelope.original_content or b"")
        self.output_directory.mkdir(parents=True, exist_ok=True)
        (self.output_directory / f"{time.time_ns()}.txt").write_text(text, encoding="utf-8")
        typer.echo(text)
        return "250 OK"


def run_mailbox(output_directory: Path) -> None:
    controller = Controller(
        MailboxHandler(output_directory),
        hostname="127.0.0.1",
        port=get_settings().mail_port,
        ready_timeout=STARTUP_TIMEOUT_SECONDS,
    )
    controller.start()
    try:
        threading.Event().wait()
    finally:
        controller.stop()


if __name__ == "__main__":
    typer.run(run_mailbox)
