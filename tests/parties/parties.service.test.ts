import { addDays } from '@/domain/days'
import { speciesLink } from '@/domain/entries/links'
import { mostUsedFirst, totalCredit } from '@/domain/parties/balances'
import { parseParty, partyValues } from '@/domain/parties/partyForm'
import { listParties } from '@/domain/parties/partyList'
import { ALL_TIME, periodAround } from '@/domain/periods'
import { partyHint, partyLabel } from '@/i18n/partyLabels'
import { partyWording } from '@/i18n/partyWording'
import { translator } from '@/i18n/translator'
import { readLedger, readLedgerTotals } from '@/services/accounts/ledger'
import { deletePayment } from '@/services/accounts/payments'
import { readStatementMessage, statementWriter } from '@/services/accounts/statements'
import { deleteUnused } from '@/services/deleteUnused'
import { readDirectory } from '@/services/directory'
import { readPartyAccount, readPartyAccounts } from '@/services/parties/accounts'
import { partySource } from '@/services/parties/accountSource'
import { readParties, saveParty } from '@/services/parties/parties'
import { savePartyPayment, settleAccount } from '@/services/parties/payments'
import { committed, openTestBook, refusedFor } from '@/tests/support/book'
import { AFTER_HARVEST, bank, CREDIT_BOOK, shop, trader } from '@/tests/support/credit'
import { paperRows, writePaper } from '@/tests/support/paper'
import { anEntry, aParty, aPartyPayment, rupees, TODAY } from '@/tests/support/records'

const balances = async (book, lastDay?) =>
  (await book.read((db) => readPartyAccounts(db, lastDay))).map(({ balancePaise }) => balancePaise / 100)
const asked = (amount) => refusedFor('unconfirmed', { question: rupees(amount) })
const accountOf = (holder) => ({ source: partySource, holder, today: AFTER_HARVEST })

async function ledgerInWords(book, holder, period = ALL_TIME) {
  const [ledger, directory] = await book.read((db) =>
    Promise.all([readLedger(db, accountOf(holder), period), readDirectory(db)]),
  )
  const wording = partyWording(translator('en'), directory, CREDIT_BOOK.parties)
  return ledger.lines.map((line) => [
    wording.line(holder, line).title,
    line.changePaise / 100,
    wording.balance(line.balancePaise),
  ])
}

describe('balances', () => {
  test('are opening + expenses − income + received − paid, and To pay never offsets To receive', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    expect(await balances(book)).toEqual([4000 + 10000 - 2500, 732 - 55200 + 30000, 150000 + 4375 - 20000])
    expect(totalCredit(await book.read(readPartyAccounts))).toEqual({
      toPayPaise: rupees(145875),
      toReceivePaise: rupees(24468),
    })
    expect(await balances(book, '2025-06-19')).toEqual([4000, 0, 150000])
  })

  test('the picker puts first whoever has the most entries of the kind being written', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    const accounts = await book.read(readPartyAccounts)
    const first = (kind) => mostUsedFirst(accounts, kind)[0].party
    expect([first('expense'), first('income')]).toEqual([shop, trader])
  })
})

describe('a ledger', () => {
  test('opens on the old notebook, and shows a shared bill as one line before its payment', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    expect(await ledgerInWords(book, shop)).toEqual([
      ['From the old notebook', 4000, '₹4,000.00 to pay'],
      ['Fertilizer', 10000, '₹14,000.00 to pay'],
      ['Paid · Cash', -2500, '₹11,500.00 to pay'],
    ])
  })

  test('puts a sale before its cuts, and both before the money received', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    expect(await ledgerInWords(book, trader)).toEqual([
      ['Crop sale', -55200, '₹55,200.00 to receive'],
      ['Market charges', 732, '₹54,468.00 to receive'],
      ['Received · Cash', 30000, '₹24,468.00 to receive'],
    ])
  })

  test('totals the litres of any ten days, after what was brought forward', async () => {
    const dairy = aParty({ openingPaise: rupees(-500) })
    const milk = { ...speciesLink('cow'), kind: 'income', category: 'milk', partyId: dairy.id, unit: 'litre' } as const
    const transactions = Array.from({ length: 25 }, (_, day) =>
      anEntry({ ...milk, date: addDays('2025-07-01', day), quantity: 7.1, amountPaise: rupees(284) }),
    )
    const { book } = await openTestBook({ parties: [dairy], transactions })
    const period = { from: '2025-07-11', to: '2025-07-20' }
    const totals = await book.read((db) => readLedgerTotals(db, accountOf(dairy), period))
    expect(totals).toMatchObject({
      broughtForwardPaise: rupees(-3340),
      subtotals: [{ amountPaise: rupees(2840), measures: [{ quantity: 71, unit: 'litre' }] }],
      closingPaise: rupees(-6180),
    })
    expect(await book.read((db) => readLedger(db, accountOf(dairy), period))).toMatchObject(totals)
  })
})

describe('a statement', () => {
  const period = periodAround('year', AFTER_HARVEST)

  test('holds one party’s lines and nobody else’s, and keeps typed text as text', async () => {
    const parties = [{ ...shop, name: '<b>Krishi</b>' }, trader, bank]
    const { book } = await openTestBook({ ...CREDIT_BOOK, parties })
    const { html } = await writePaper(book, statementWriter(partySource, { holderId: shop.id, period }), {
      today: AFTER_HARVEST,
    })
    expect(
      paperRows(html)
        .slice(0, 4)
        .map((cells) => cells.slice(2)),
    ).toEqual([
      ['', '', '₹4,000.00 to pay'],
      ['₹10,000.00', '', '₹14,000.00 to pay'],
      ['', '₹2,500.00', '₹11,500.00 to pay'],
      ['₹10,000.00', '₹2,500.00', '₹11,500.00 to pay'],
    ])
    expect(html).not.toMatch(/Shah|society|Sunita|<b>Krishi/)
  })

  test('as a message adds up to its balance', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    const message = await book.read((db) => readStatementMessage(db, accountOf(trader), period, 'en'))
    expect(message.split('\n\n')[1].split('\n')).toEqual([
      'Brought forward: ₹0.00',
      'Taken: ₹30,732.00',
      '• Received · Cash: ₹30,000.00',
      '• Market charges: ₹732.00',
      'Given: ₹55,200.00',
      '• Crop sale · 12 quintal: ₹55,200.00',
      'Closing balance: ₹24,468.00 to receive',
    ])
  })
})

describe('a payment', () => {
  const to = (party, direction, amount, more = {}) =>
    aPartyPayment({ partyId: party.id, direction, amountPaise: rupees(amount), ...more })

  test.each([
    ['all that is owed', to(shop, 'paid', 11500), null],
    ['more than is owed', to(shop, 'paid', 12000), 500],
    ['more than is to be received', to(trader, 'received', 25000), 532],
    ['paid to someone who owes', to(trader, 'paid', 100), 24568],
    ['lent', to(shop, 'paid', 12000, { isLoan: true }), null],
    ['borrowed', to(trader, 'received', 50000, { isLoan: true }), null],
  ])('of %s asks about %#', async (_, payment, overshoot) => {
    const { book } = await openTestBook(CREDIT_BOOK)
    if (overshoot) expect(await book.commit(savePartyPayment(payment))).toEqual(asked(overshoot))
    await committed(book, savePartyPayment(payment, rupees(overshoot ?? 0)))
  })

  test('that is corrected asks again only if it goes further', async () => {
    const payment = to(shop, 'paid', 12000)
    const { book } = await openTestBook({ ...CREDIT_BOOK, partyPayments: [...CREDIT_BOOK.partyPayments, payment] })
    await committed(book, savePartyPayment({ ...payment, amountPaise: rupees(11800) }))
    expect(await book.commit(savePartyPayment({ ...payment, amountPaise: rupees(11900) }))).toEqual(asked(400))
  })

  test.each([
    [shop, 'paid', 11000, 500, 'income'],
    [trader, 'received', 24000, -468, 'expense'],
  ])(
    'can settle with the rest forgiven, and is undone as a whole: %#',
    async (party, direction, amount, rest, kind) => {
      const { book, disk } = await openTestBook(CREDIT_BOOK)
      const before = await disk.dump()
      const forgiving = {
        id: 'forgiven',
        partyId: party.id,
        date: AFTER_HARVEST,
        note: null,
        createdAt: '2025-11-24T06:00:00.000Z',
      }
      const payment = to(party, direction, amount)
      expect(await book.commit(settleAccount(forgiving, payment, rupees(1)))).toEqual(asked(rest))
      const receipt = await committed(book, settleAccount(forgiving, payment, rupees(rest)))
      expect((await book.read((db) => readPartyAccount(db, party.id))).balancePaise).toBe(0)
      const entry = await book.read((db) => db.get('transactions', 'forgiven'))
      expect(entry).toMatchObject({ kind, category: 'other', amountPaise: rupees(Math.abs(rest)), partyId: party.id })
      await book.undo(receipt)
      expect(await disk.dump()).toEqual(before)
    },
  )
})

describe('a party', () => {
  test('that shares a name needs something of its own, which then tells it apart', async () => {
    const first = aParty({ name: 'Patil' })
    const { book } = await openTestBook({ parties: [first] })
    const taken = refusedFor('badFields', { problems: { name: 'nameTaken' } })
    expect(await book.commit(saveParty(aParty({ name: ' pa til' })))).toEqual(taken)
    await committed(book, saveParty(aParty({ name: 'Patil', note: 'Wadi' })))
    expect(await book.commit(saveParty(aParty({ name: 'Patil', note: 'wadi' })))).toEqual(taken)
    await committed(book, saveParty({ ...first, openingPaise: rupees(10) }))
    const everyone = await book.read(readParties)
    expect(everyone.map(({ id }) => partyLabel(translator('en'), everyone, id))).toEqual(['Patil', 'Patil · Wadi'])
  })

  test('that a backup holds twice is numbered', () => {
    const twins = [aParty(), aParty()]
    expect(twins.map((party) => partyHint(translator('en'), party, twins))).toEqual(['No. 1', 'No. 2'])
  })

  test('with records is never deleted, and is archived only once settled', async () => {
    const { book } = await openTestBook(CREDIT_BOOK)
    expect(await book.commit(deleteUnused('parties', shop.id))).toEqual(refusedFor('inUse'))
    expect(await book.commit(saveParty({ ...shop, archived: true }))).toEqual(refusedFor('notSettled'))
    const last = aPartyPayment({ partyId: shop.id, amountPaise: rupees(11500) })
    await committed(book, savePartyPayment(last))
    await committed(book, saveParty({ ...shop, archived: true }))
    const listed = async () => listParties(await book.read(readPartyAccounts)).map(({ party }) => party.name)
    expect(await listed()).toEqual(['Credit society', 'Shah Traders'])

    await committed(book, deletePayment('partyPayments', last.id))
    expect(await listed()).toContain('Krishi Kendra')
  })

  test.each([
    ['4,000', 'due', 400000],
    ['500', 'advance', -50000],
    ['', 'advance', null],
  ] as const)('reads an opening of %j, %s, as %j', (openingPaise, openingSide, stored) => {
    const parsed = parseParty({ ...partyValues(shop), openingPaise, openingSide }, { from: 'form', today: TODAY })
    expect(parsed).toEqual({ ok: true, record: { ...shop, openingPaise: stored } })
  })
})
