<form class="date-filter">
  {% for name, value in request.query_params.items() if name not in (filter.parameter_name, "page") %}
  <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <label for="start-date">{{ filter.title }}</label>
  <input id="start-date" type="date" name="{{ filter.parameter_name }}" value="{{ request.query_params.get(filter.parameter_name, '') }}">
  <button class="button secondary">Show</button>
</form>
