"""Runs the API and the worker as they are deployed, on the test database."""

import os
import signal
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass

TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen
    address: str


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        assert time.monotonic() < deadline, f"The condition is still false after {TIMEOUT_SECONDS} s"
        time.sleep(0.05)


def kill_process(process):
    """Kill `process` and its children without letting them clean up."""
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_module(arguments, log_path, **options):
    with log_path.open("a") as log_file:
        command = [sys.executable, "-m", *arguments]
        process = subprocess.Popen(command, stdout=log_file, stderr=log_file, start_new_session=True, **options)
    try:
        yield process
    finally:
        kill_process(process)


@contextmanager
def run_api(log_path):
    # The socket is bound here, so connections wait in its backlog until uvicorn has started.
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, True)
        arguments = ["uvicorn", "turnout.main:create_app", "--factory", "--fd", str(listener.fileno())]
        with run_module(arguments, log_path, pass_fds=[listener.fileno()]) as process:
            yield ApiProcess(process, f"127.0.0.1:{listener.getsockname()[1]}")


def run_worker(directory):
    options = ["--beat", "--concurrency", "1", "--schedule", str(directory / "beat-schedule")]
    return run_module(["celery", "--app", "turnout.worker", "worker", *options], directory / "worker.log")
