import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()
        self.attempt_count = 0
        self.is_dropping_connections = False

    async def handle_DATA(self, server, _session, envelope):  # noqa: N802
        self.attempt_count += 1
        if self.is_dropping_connections:
            server.transport.abort()
            return "421 Closing the connection"
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def list_recipients(self):
        return [message["To"].addresses[0].addr_spec for message in self.messages]


@contextmanager
def run_smtp_server(handler):
    """Yield the settings that send e-mail to `handler`."""
    with socket.create_server(("127.0.0.1", 0)) as free_socket:
        port = free_socket.getsockname()[1]
    controller = Controller(handler, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield {
            "mail_server": "127.0.0.1",
            "mail_port": port,
            "mail_security": "none",
            "mail_from": "turnout@example.com",
        }
    finally:
        controller.stop()
