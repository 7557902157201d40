from cemre.core.tasks import TaskDefinition

TASKS: list[TaskDefinition] = []
