def submit_credentials(client, login, password=None):
    body = {"nationalId": login.national_id, "password": password or login.password}
    return client.post("/auth/login", json=body)


def request_code(client, runtime, login):
    """Pass the password step and return the body that `POST /auth/verify` accepts."""
    challenge_id = submit_credentials(client, login).json()["challengeId"]
    return {"challengeId": challenge_id, "code": get_latest_code(runtime, login)}


def get_latest_code(runtime, login):
    return runtime.providers.sms.latest_messages[login.phone].code


def replace_with_wrong_code(answer):
    return {**answer, "code": f"{(int(answer['code']) + 1) % 1_000_000:06d}"}
