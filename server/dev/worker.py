"""The development worker with an embedded scheduler: `python -m dev.worker`."""

from threading import Thread

import typer
from celery.beat import Service

from cemre.worker import create_worker, register_task
from dev.loan_officer import TASKS as LOAN_OFFICER_TASKS
from dev.runtime import create_dev_runtime
from dev.settings import DevSettings


def run_worker(loan_officer: bool = True) -> None:
    dev_settings = DevSettings()
    runtime = create_dev_runtime(dev_settings)
    worker = create_worker(runtime)
    if loan_officer:
        for definition in LOAN_OFFICER_TASKS:
            register_task(runtime, definition)
    # The PostgreSQL transport polls, and waits 2 s whenever the prefetch limit is reached.
    worker.conf.update(worker_prefetch_multiplier=0)
    scheduler = Service(worker, schedule_filename=str(dev_settings.data_directory / "schedule"))
    Thread(target=scheduler.start, daemon=True).start()
    worker.start(["--quiet", "worker", "--pool=threads", "--concurrency=4"])


if __name__ == "__main__":
    typer.run(run_worker)
