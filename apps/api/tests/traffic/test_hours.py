from datetime import UTC, datetime, timedelta

from loungeway.traffic.hours import Interval, Stay, calculate_peak_occupancies, split_into_hours

MIDNIGHT = datetime(2027, 5, 11, tzinfo=UTC)


def add_hours(hour_count):
    return MIDNIGHT + timedelta(hours=hour_count)


def build_stay(start_hour, end_hour, party_size=1):
    return Stay(add_hours(start_hour), add_hours(end_hour), party_size)


def calculate_first_three_peaks(*stays):
    return calculate_peak_occupancies(split_into_hours(Interval(MIDNIGHT, add_hours(3))), stays)


def test_a_half_hour_clock_change_shortens_the_last_hour():
    hours = split_into_hours(Interval(MIDNIGHT, add_hours(23.5)))

    assert hours[-1] == Interval(add_hours(23), add_hours(23.5))


def test_overlapping_parties_add_up():
    peaks = calculate_first_three_peaks(build_stay(0.1, 0.6, 2), build_stay(0.5, 0.9, 3))

    assert peaks == [5, 0, 0]


def test_consecutive_parties_do_not_add_up():
    peaks = calculate_first_three_peaks(build_stay(0.1, 0.5, 2), build_stay(0.5, 0.9, 3))

    assert peaks == [3, 0, 0]


def test_a_stay_counts_in_an_hour_without_arrivals():
    assert calculate_first_three_peaks(build_stay(0.5, 2.5)) == [1, 1, 1]


def test_a_stay_that_ends_on_the_hour_does_not_count_in_that_hour():
    assert calculate_first_three_peaks(build_stay(0.5, 1)) == [1, 0, 0]


def test_a_stay_that_starts_on_the_hour_does_not_count_in_the_previous_hour():
    assert calculate_first_three_peaks(build_stay(1, 1.5)) == [0, 1, 0]


def test_a_stay_from_before_the_first_hour_counts():
    assert calculate_first_three_peaks(build_stay(-2, 0.5, 2)) == [2, 0, 0]


def test_a_stay_that_ends_before_it_starts_is_ignored():
    assert calculate_first_three_peaks(build_stay(2.5, 0.5), build_stay(1, 2)) == [0, 1, 0]
