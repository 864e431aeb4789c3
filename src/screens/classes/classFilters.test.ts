import { createFilters, createSelection } from './classFilters'

test.each([
  ['riverside', 'northgate'],
  ['hillcrest', 'hillcrest'],
  [null, null],
])(
  'a filter on %s becomes %s when the home branch moves from riverside to northgate',
  (branchId, expected) => {
    const filters = createFilters({ branchId, categories: ['dance'] }, 'riverside')

    const selection = createSelection(filters, 'riverside')

    expect(createFilters(selection, 'northgate')).toEqual({ ...filters, branchId: expected })
  },
)
