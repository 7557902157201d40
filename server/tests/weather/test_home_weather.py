from datetime import timedelta


def test_home_shows_the_first_field_until_a_default_is_chosen(
    clock, sign_in, save_field, refresh_weather
):
    save_field(name="First")
    clock.shift(timedelta(seconds=1))
    second_field_id = save_field(name="Second")
    refresh_weather()
    client = sign_in()
    assert client.get("/home").json()["weather"]["fieldName"] == "First"

    client.patch("/profile", json={"defaultFieldId": second_field_id})

    assert client.get("/home").json()["weather"]["fieldName"] == "Second"


def test_today_lists_a_storm_once_and_before_frost(sign_in, save_field, refresh_weather):
    save_field()
    save_field(lng=33.7)

    refresh_weather(wind_ms=16, temp_c=-3)

    items = sign_in().get("/home").json()["todayItems"]
    assert [(item["kind"], item["subjectCount"]) for item in items] == [("storm", 2), ("frost", 2)]


def test_expired_forecast_gives_no_weather_or_advice(clock, sign_in, save_field, refresh_weather):
    save_field()
    refresh_weather(wind_ms=16)

    clock.shift(timedelta(hours=13))

    home = sign_in().get("/home").json()
    assert (home["weather"], home["todayItems"]) == (None, [])
