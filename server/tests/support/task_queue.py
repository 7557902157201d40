from cemre.core.database import run_after_commit


class RecordingTaskQueue:
    """Records committed tasks; `run_tasks` executes them in the test's thread."""

    def __init__(self):
        self.tasks = []

    def enqueue_task(self, database, function, **arguments):
        run_after_commit(database, lambda: self.tasks.append((function, arguments)))

    def run_tasks(self, runtime):
        while self.tasks:
            function, arguments = self.tasks.pop(0)
            function(runtime, **arguments)
