from datetime import timedelta

from cemre.core.database import open_transaction
from cemre.core.tasks import TaskDefinition
from cemre.radar import service
from cemre.runtime import Runtime


def refresh_radar_frames(runtime: Runtime) -> None:
    frames = runtime.providers.radar.fetch_frames()
    with open_transaction(runtime.engine) as database:
        service.store_frames(database, frames)


TASKS = [TaskDefinition(refresh_radar_frames, interval=timedelta(minutes=2))]
