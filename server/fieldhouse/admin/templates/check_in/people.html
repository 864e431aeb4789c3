{# Lists `rows`, of type PersonRow, under `heading`. #}
{% import "ui.html" as ui %}
<section>
  <h2>{{ heading }}</h2>
  <ul class="door-list people">
    {% for row in rows %}
    <li>
      <div>
        <strong>
          {% if search is defined %}
            {{ row.person }}{% if row.age is not none %} · {{ row.age }}{% endif %}
          {% else %}
            {{ row.person.first_name }} · {{ row.age if row.age is not none else "Head" if row.person.relationship == "self" else row.person.relationship | label }}
          {% endif %}
          {% if row.occurrence %} · {{ row.occurrence.offering.title }} at {{ row.occurrence.starts_at | local_time(branch.timezone) }}{% endif %}
        </strong>
        {% if search is defined %}<small>{{ row.person.household }}{% if row.person.phone %} · {{ row.person.phone }}{% endif %}</small>{% endif %}
      </div>
      {% if row.visit %}
        {{ ui.tag("Checked in " ~ row.visit.visited_at | local_time(branch.timezone), "success") }}
      {% else %}
      <form method="post" action="{{ build_check_in_url(branch.id, '/people/' ~ row.person.id) }}" data-check-in>
        {{ ui.csrf_input(request) }}
        <button class="button" aria-label="Check in {{ row.person }}">Check in</button>
      </form>
      {% endif %}
    </li>
    {% endfor %}
  </ul>
</section>
